function selectFiles() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: true,
      hidden: true,
    });
    const finish = () => {
      input.remove();
      resolve([...input.files]);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

async function toPickedImage(file) {
  const bitmap = await createImageBitmap(file);
  const image = { uri: URL.createObjectURL(file), width: bitmap.width, height: bitmap.height };
  bitmap.close();
  return image;
}

export async function selectImages() {
  const images = await Promise.all((await selectFiles()).map(toPickedImage));
  return { status: images.length > 0 ? 'picked' : 'cancelled', images };
}
