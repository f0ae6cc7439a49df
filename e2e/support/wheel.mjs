/** Returns the emoji drawn nearest to the pointer. Segments must be equally wide. */
export function getEmojiAtPointer(page) {
  return page
    .getByTestId("wheel-face")
    .getByText(/^\p{Extended_Pictographic}/u)
    .evaluateAll((emojis) => {
      function getCenter(element) {
        const { x, y, width, height } = element.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
      }
      const hub = getCenter(emojis[0].closest("[data-testid=wheel-face]"));
      const angles = emojis
        .map(getCenter)
        .map(({ x, y }) => Math.abs(Math.atan2(x - hub.x, hub.y - y)));
      return emojis[angles.indexOf(Math.min(...angles))].textContent;
    });
}

/** Returns a handle to the set of transforms that the wheel takes from now on. */
export function recordWheelTransforms(page) {
  return page.evaluateHandle(() => {
    const transforms = new Set(["rotate(0deg)"]);
    new MutationObserver(() => {
      const face = document.querySelector("[data-testid=wheel-face]");
      if (face?.style.transform) transforms.add(face.style.transform);
    }).observe(document.body, { attributeFilter: ["style"], subtree: true });
    return transforms;
  });
}

/** Until the next navigation, every draw takes the first category that it may. */
export function forceFirstCandidate(page) {
  return page.evaluate(() => {
    Math.random = () => 0;
  });
}
