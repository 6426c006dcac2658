import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from '../../../adapters/photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

/** Makes the picker return a 400 by 300 photo whose successive encodings are `base64Encodings`. */
function mockPickedPhoto(base64Encodings) {
  const saveAsync = async () => ({ base64: base64Encodings.shift() });
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ saveAsync }),
  };
  const assets = [{ uri: 'file:///photo.heic', width: 400, height: 300 }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('cancelling resolves to null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('the photo is cropped to its central square and resized', async () => {
  const context = mockPickedPhoto(['AAAA']);
  await photoPicker.pickPhoto();
  expect(context.crop).toHaveBeenCalledWith({ originX: 50, originY: 0, width: 300, height: 300 });
  expect(context.resize).toHaveBeenCalledWith({ width: 160, height: 160 });
});

test('an encoding over the limit is repeated at a lower quality', async () => {
  mockPickedPhoto(['A'.repeat(20000), 'BBBB']);
  expect(await photoPicker.pickPhoto()).toBe('data:image/jpeg;base64,BBBB');
});
