// Runs axios on React Native's own XMLHttpRequest and FormData, replacing only the native module.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: () => ({ remove() {} }), sendRequest: jest.fn() },
}));

const { default: RCTNetworking } = require('react-native/Libraries/Network/RCTNetworking');
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');

// axios reads these globals when it is loaded.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = installFormDataPatch(
  require('react-native/Libraries/Network/FormData').default,
);
const { createClient } = require('./client');
const { uploadPhoto } = require('./uploads');

const FILE_PART = { uri: 'file:///photos/brakes.jpg', name: 'brakes.jpg', type: 'image/jpeg' };

function startUpload() {
  const network = { apiUrl: 'https://haulbook.example', httpAdapter: 'xhr' };
  return new Promise((resolve) => {
    RCTNetworking.sendRequest.mockImplementation((_method, _name, _url, headers, body) =>
      resolve({ headers, body }),
    );
    uploadPhoto(createClient({ network }), { photoId: 'photo-1', filePart: FILE_PART });
  });
}

test('hands the photo to the native module as a file part', async () => {
  const { body } = await startUpload();

  expect(body.getParts()).toMatchObject([
    { fieldName: 'id', string: 'photo-1' },
    { fieldName: 'file', ...FILE_PART },
  ]);
});

test('leaves the content type and its boundary to the native module', async () => {
  const { headers } = await startUpload();

  expect(headers).not.toHaveProperty('content-type');
});
