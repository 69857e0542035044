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

export const picker = {fromGallery, fromCamera: () => fromGallery(1)};
