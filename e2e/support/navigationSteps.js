/** Moves the preview's stand-in GPS. */
function movePhone(phone, lat, lng, overrides) {
  return phone.page.evaluate(
    (position) => globalThis.localStorage.setItem('position', JSON.stringify(position)),
    { lat, lng, ...overrides },
  );
}

module.exports = { movePhone };
