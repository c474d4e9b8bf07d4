const { name, slug, scheme, version, platforms, userInterfaceStyle } = require("../app.config");

// This project only serves JavaScript. Native projects are generated from the root configuration.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: [...platforms, "web"],
  web: { favicon: "../assets/images/icon.png" },
};
