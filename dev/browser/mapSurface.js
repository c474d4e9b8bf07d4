import { projectPoint } from "@/utils/geography";

// The skewed 70-pixel street grid repeats after 728 pixels in both directions.
const TILE_SIZE = 728;

function buildTileSvg({ colors, colorScheme }) {
  const [landColor, streetColor] =
    colorScheme === "dark"
      ? [colors.background, colors.surfaceMuted]
      : [colors.outline, colors.surface];

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}" fill="none">
    <pattern id="streets" width="140" height="140" patternUnits="userSpaceOnUse" stroke="${streetColor}">
      <path d="M2 0v140M0 2h140" stroke-width="3.5"/>
      <path d="M58 0v140M0 86h140" stroke-width="1.5"/>
    </pattern>
    <rect width="100%" height="100%" fill="${landColor}"/>
    <g transform="matrix(1 -.2 .2 1 0 0)">
      <path d="M422 142h140v140H422zM2 506h140v140H2zM58 86h84v56H58zM338 562h84v84h-84z" fill="${colors.success}" opacity=".13"/>
      <rect x="-140" width="880" height="880" fill="url(#streets)"/>
    </g>
    <path d="M-9 330H0c200 0 200 90 380 90s200-90 348-90h9M330-9V0c0 220 60 220 60 380s-60 180-60 348v9" stroke="${streetColor}" stroke-width="9"/>
  </svg>`;
}

/** Returns a background of schematic streets and parks that follows `camera`. */
export function getSurfaceStyle({ center, zoom }, originY, theme) {
  const { x, y } = projectPoint(center, zoom);
  const size = TILE_SIZE * 2 ** (zoom % 1);

  return {
    backgroundImage: `url("data:image/svg+xml,${encodeURIComponent(buildTileSvg(theme))}")`,
    backgroundSize: `${size}px ${size}px`,
    backgroundPosition: `calc(50% + ${size / 2 - (x % size)}px) calc(50% + ${originY + size / 2 - (y % size)}px)`,
  };
}
