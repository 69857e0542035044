import {useEffect, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import {useUploadPhotoMutation} from '../../../store/api/selling';
import {moved} from '../../../utils/order';
import useMounted from '../useMounted';

/**
 * Uploads the photos of one form field: a list, or a single address when
 * `limit` is 1. Until a photo is up, a key holds its place in the field, which
 * keeps the form edited and unfit to save.
 */
const usePhotoUploads = ({control, getValues}, name, limit) => {
  const {field, fieldState} = useController({control, name});
  const [uploadPhoto] = useUploadPhotoMutation();
  const [transfers, setTransfers] = useState({});
  const queue = useRef(Promise.resolve());
  const underWay = useRef(null);
  const mounted = useMounted();
  useEffect(() => () => underWay.current?.request.abort(), []);

  const listOf = value => [value ?? []].flat();
  const current = () => listOf(getValues(name));
  const write = keys => {
    field.onChange(limit > 1 ? keys : (keys.at(-1) ?? null));
    // A photo that was removed or replaced must not hold up the others.
    if (underWay.current && !current().includes(underWay.current.key)) {
      underWay.current.request.abort();
    }
  };
  const note = (key, transfer) =>
    setTransfers(others => ({...others, [key]: transfer}));

  // One at a time, so that a slow link finishes photos instead of timing out on all.
  const send = ({key, uri, part}) => {
    const onProgress = progress => note(key, {uri, progress});
    onProgress(0);
    queue.current = queue.current.then(async () => {
      if (!mounted.current || !current().includes(key)) {
        return;
      }
      underWay.current = {key, request: uploadPhoto({part, onProgress})};
      const {data, error} = await underWay.current.request;
      underWay.current = null;
      if (error) {
        note(key, {uri, part, error});
        return;
      }
      note(data.url, {uri, pickedAs: key});
      write(current().map(other => (other === key ? data.url : other)));
    });
  };

  const settled = async () => {
    const last = queue.current;
    await last;
    return last === queue.current || settled();
  };

  const photos = listOf(field.value).map(value => {
    const {pickedAs = value, ...transfer} = transfers[value] ?? {url: value};
    return {key: pickedAs, ...transfer};
  });

  return {
    name,
    limit,
    photos,
    settled,
    error: fieldState.error,
    uploading: photos.some(photo => photo.progress !== undefined),
    retry: send,
    add: picked => {
      const added = picked.map(photo => ({...photo, key: uuid()}));
      added.forEach(send);
      write([...current(), ...added.map(photo => photo.key)]);
    },
    remove: index => write(current().filter((key, place) => place !== index)),
    move: (from, to) => write(moved(current(), from, to)),
  };
};

export default usePhotoUploads;
