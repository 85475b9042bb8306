export function createPhotoServiceMock() {
  return {
    pickImage: jest.fn().mockResolvedValue({ status: 'picked', uri: 'file:///picked.heic' }),
    getInterruptedPick: jest.fn().mockResolvedValue(null),
    decodeImage: jest
      .fn()
      .mockResolvedValue({ uri: 'file:///upright.jpg', width: 3000, height: 4000 }),
    cropImage: jest.fn().mockResolvedValue({ uri: 'file:///cropped.jpg', fileExtension: 'jpg' }),
    deleteTemporaryFiles: jest.fn().mockResolvedValue(),
  };
}
