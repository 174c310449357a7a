import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectFieldError, getRecord, setUpServer } from './fixture.js';
import { AREAS } from '../../domain/areas.js';
import { buildOutlineMap } from '../../server/features/map/outline-map.js';
import { createClient } from '../support/client.js';

const MAP_PATH = '/map?lat=37.56&lng=126.901';

const outlineClient = createClient(await setUpServer());
const tileClient = createClient(
  await setUpServer({
    environment: {
      MAP_TILE_URL: 'https://{s}.tiles.test/{z}/{x}/{y}.png',
      MAP_ATTRIBUTION: '<b>Tiles</b>',
    },
  }),
);

const getHtml = async (client, path) => String(await getRecord(client, path));

test("every area's centre lies in a province and is named under the pin", () => {
  for (const area of AREAS) {
    const { provincePath, labels } = buildOutlineMap(area, 'en');
    assert.ok(provincePath, area.id);
    assert.equal(labels.find(({ isPinned }) => isPinned).text, area.names.en);
  }
});

test('without a tile host, the page names areas in the language and loads nothing outside', async () => {
  const html = await getHtml(outlineClient, `${MAP_PATH}&language=ko`);
  assert.match(html, />마포구</);
  assert.doesNotMatch(html, /https?:|<script/);
});

test('only an approximate pin is drawn with its vicinity', async () => {
  assert.match(await getHtml(outlineClient, `${MAP_PATH}&approximate=true`), /vicinity/);
  assert.doesNotMatch(await getHtml(outlineClient, `${MAP_PATH}&approximate=false`), /vicinity/);
});

test('markup in the query never reaches the page', async () => {
  assert.doesNotMatch(await getHtml(outlineClient, `${MAP_PATH}&language="><script>`), /<script/);
  await expectFieldError('lat', outlineClient.get('/map?lat=<script>&lng=127'));
});

test('any origin may frame the page', async () => {
  const { headers } = await outlineClient.get(MAP_PATH);
  assert.equal(headers.get('x-frame-options'), null);
  assert.doesNotMatch(headers.get('content-security-policy'), /frame-ancestors/);
});

test('with a tile host, the page may load its tiles and credits it as text', async () => {
  const { headers, body } = await tileClient.get(MAP_PATH);
  assert.match(headers.get('content-security-policy'), /img-src [^;]*https:\/\/\*\.tiles\.test/);
  assert.match(String(body), /&lt;b&gt;Tiles/);
});

test('Leaflet is served from our own origin', async () => {
  assert.match(await getHtml(tileClient, '/map/assets/leaflet.js'), /tileLayer/);
});
