// Replaces stylesheet imports, which only Metro can compile.
module.exports = {};
