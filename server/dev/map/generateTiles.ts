import { mkdir, rm } from 'node:fs/promises';
import sharp from 'sharp';
import { APP_ASSET_DIRECTORY, createLevel, tileset, type Level } from './district.js';
import { drawLevel } from './drawLevel.js';
import { layOutLabels } from './labels.js';
import { PALETTES } from './style.js';

const OUTPUT_DIRECTORY = `${APP_ASSET_DIRECTORY}/map/tiles`;

// Flat colours compress best with a small palette and no dithering.
const PNG_OPTIONS = { palette: true, dither: 0, effort: 4, compressionLevel: 9 };

// The highest level has two thirds of the tiles, and the fewest colours in each.
const PNG_QUALITY = { highestLevel: 60, otherLevels: 90 };

/** Rasterizes `svg`, cuts it into the tiles of `level`, and returns their size in bytes. */
async function writeTiles(svg: string, level: Level, themeDirectory: string): Promise<number> {
  const quality =
    level.zoom === tileset.maxZoom ? PNG_QUALITY.highestLevel : PNG_QUALITY.otherLevels;
  const size = tileset.tilePixelSize;
  const { data, info } = await sharp(Buffer.from(svg))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };

  let byteCount = 0;
  for (let column = 0; column < level.columnCount; column++) {
    const columnDirectory = `${themeDirectory}/${level.zoom}/${level.firstTile.x + column}`;
    await mkdir(columnDirectory, { recursive: true });
    const files = await Promise.all(
      Array.from({ length: level.rowCount }, (_, row) =>
        sharp(data, { raw })
          .extract({ left: column * size, top: row * size, width: size, height: size })
          .png({ ...PNG_OPTIONS, quality })
          .toFile(`${columnDirectory}/${level.firstTile.y + row}.png`),
      ),
    );
    byteCount += files.reduce((sum, file) => sum + file.size, 0);
  }
  return byteCount;
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (let zoom = tileset.minZoom; zoom <= tileset.maxZoom; zoom++) {
  const level = createLevel(zoom);
  const labels = await layOutLabels(level);
  for (const [theme, palette] of Object.entries(PALETTES)) {
    const svg = drawLevel(level, labels, palette);
    const byteCount = await writeTiles(svg, level, `${OUTPUT_DIRECTORY}/${theme}`);
    console.log(
      `${theme}/${zoom}: ${level.columnCount * level.rowCount} tiles, ${byteCount} bytes`,
    );
  }
}
