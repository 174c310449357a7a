// A library that two of these modules import moves into the first load, so each has one importer.
export const LAZY_MODULES = {
  camera: { name: 'camera', load: () => import('./sim/application/CardCamera.js') },
  chat: { name: 'chat', load: () => import('./chat/MessageList.js') },
  flags: { name: 'flags', load: () => import('country-flag-icons/string/1x1') },
};
