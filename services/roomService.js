const IMAGE_SIZE_PX = 1080;

export function createRoomService({ callFunction, timeouts }) {
  /** The image travels in the response, so a change of tile takes one round trip. */
  async function renderRoom({ design }) {
    const { imageBase64, missingImageProductIds } = await callFunction(
      'renderRoom',
      { design, sizePx: IMAGE_SIZE_PX },
      { timeoutMs: timeouts.renderMs },
    );
    return { uri: `data:image/jpeg;base64,${imageBase64}`, missingImageProductIds };
  }

  return {
    renderRoom,
    exportImage: (request) => callFunction('exportRoomImage', request, { isLongRunning: true }),
  };
}
