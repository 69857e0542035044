import {native} from './phone';
import {picker} from '../../../service/native/picker';

const {launchCamera, launchImageLibrary} = native.ImagePicker;

const answerWith = response =>
  [launchCamera, launchImageLibrary].forEach(launch =>
    launch.mockImplementation((options, reply) => reply(response)),
  );
const asset = name => ({
  uri: `file:///cache/${name}`,
  fileName: name,
  type: 'image/jpg',
  width: 2048,
  height: 1536,
});

test('a picked photo comes with the part that FormData sends', async () => {
  answerWith({assets: [asset('a.jpg')]});
  const uri = 'file:///cache/a.jpg';
  expect(await picker.fromCamera()).toEqual({
    status: 'picked',
    photos: [{uri, part: {uri, type: 'image/jpg', name: 'a.jpg'}}],
  });
});

test('the gallery is asked for shrunk JPEGs, and gives no more than the limit', async () => {
  answerWith({assets: ['a.jpg', 'b.jpg', 'c.jpg'].map(asset)});
  expect((await picker.fromGallery(2)).photos).toHaveLength(2);
  const [options] = launchImageLibrary.mock.lastCall;
  expect(options).toMatchObject({
    selectionLimit: 2,
    maxWidth: 2048,
    maxHeight: 2048,
    assetRepresentationMode: 'compatible',
  });
  expect(options.quality).toBeLessThan(1);
});

test('a photo of unknown type and name can still be sent', async () => {
  answerWith({assets: [{...asset('a'), type: null, fileName: null}]});
  const {photos} = await picker.fromGallery(1);
  expect(photos[0].part).toMatchObject({type: 'image/jpeg', name: 'photo.jpg'});
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'refused'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others', errorMessage: 'Activity error'}, 'failed'],
  [{assets: [{uri: 'file:///cache/a.jpg', width: 0, height: 0}]}, 'failed'],
])('the answer %j is reported as %s', async (response, status) => {
  answerWith(response);
  expect(await picker.fromCamera()).toEqual({status});
  expect(await picker.fromGallery(8)).toEqual({status});
});
