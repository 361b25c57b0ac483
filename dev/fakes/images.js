import { createResultQueue } from './createResultQueue';

const cancelSelection = () => ({ status: 'cancelled', images: [] });
const recognizeNothing = ({ width, height }) => ({ width, height, blocks: [] });

/** `selectImages` produces the result when none is queued and the permission is granted. */
export function createFakeImagePicker({ selectImages = cancelSelection } = {}) {
  const results = createResultQueue();
  const imagePicker = {
    permission: 'granted',
    deletedImages: [],
    setNextResult: results.add,
    setPermission(permission) {
      imagePicker.permission = permission;
    },
    async pickImages({ limit }) {
      if (imagePicker.permission === 'denied') return { status: 'denied', images: [] };
      const { status, images = [] } = await results.takeNext(selectImages);
      return { status, images: images.slice(0, limit) };
    },
    async deleteImages(images) {
      imagePicker.deletedImages.push(...images);
    },
  };
  return imagePicker;
}

/** `recognizeImage` produces the result when none is queued. */
export function createFakeOcr({ recognizeImage = recognizeNothing } = {}) {
  const results = createResultQueue();
  const recognizedImages = [];
  return {
    recognizedImages,
    setNextResult: results.add,
    recognizeText(image) {
      recognizedImages.push(image);
      return results.takeNext(() => recognizeImage(image));
    },
  };
}
