const picked = files => ({
  status: 'picked',
  photos: files.map(part => ({uri: URL.createObjectURL(part), part})),
});

const fromGallery = limit =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: limit > 1,
      onchange: () => resolve(picked([...input.files].slice(0, limit))),
      oncancel: () => resolve({status: 'cancelled'}),
    });
    input.click();
  });

const fromCamera = () =>
  fetch('/preview/camera.jpg').then(
    async response => picked([await response.blob()]),
    () => ({status: 'failed'}),
  );

/** The gallery is the computer's files, and the camera takes the next of the drawn pictures. */
export const picker = {fromGallery, fromCamera};
