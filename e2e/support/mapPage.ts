/** Reads and drives the preview's map, which draws on a canvas that locators cannot see into. */

const PILL_ELEVATION = 24;

/** Returns `{ [stationId]: 'label image' }` for the pills that are drawn. */
export function readDrawnPins(page) {
  return page.evaluate(() => {
    const layers = ['station-pills', 'featured-pill'];
    if (!globalThis.previewMap?.getLayer(layers[0])) return {};
    const entries = previewMap
      .queryRenderedFeatures({ layers })
      .map(({ properties, layer }) => [
        properties.id,
        `${properties.label} ${layer.layout['icon-image']}`,
      ]);
    return Object.fromEntries(entries);
  });
}

export function waitForMap(page) {
  return page.waitForFunction(() => globalThis.previewMap?.loaded() && !previewMap.isMoving());
}

/** Moves the map as a gesture would, so that it stops following the centre. */
export async function panMap(page, { lon, lat }, zoom) {
  await waitForMap(page);
  await page.evaluate((camera) => void previewMap.jumpTo(camera, { originalEvent: {} }), {
    center: [lon, lat],
    zoom,
  });
  await waitForMap(page);
}

async function pressMap(page, { lon, lat }, elevation) {
  await waitForMap(page);
  const position = await page.evaluate((point) => previewMap.project(point), [lon, lat]);
  await page.mouse.click(position.x, position.y - elevation);
}

export function pressPill(page, station) {
  return pressMap(page, station, PILL_ELEVATION);
}

export function pressCluster(page, point) {
  return pressMap(page, point, 0);
}

/** Fails Mapbox's tile requests before they leave the browser, and returns their URLs. */
export async function blockMapboxTiles(page) {
  const requestedUrls = [];
  await page.context().route('https://api.mapbox.com/**', (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });
  return requestedUrls;
}
