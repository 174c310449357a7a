export const LINK_SCHEME = 'dochak';
