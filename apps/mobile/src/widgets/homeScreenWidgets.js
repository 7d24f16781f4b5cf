// A browser has no home screen widgets. The .ios.js and .android.js files have the same exports.

export function registerWidgets() {}

export async function updateWidgets() {}
