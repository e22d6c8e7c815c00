import { parseServiceConfig } from './service-config';

const FEED_SETTINGS = { EXPO_PUBLIC_FEED_URL: 'https://feed.example', EXPO_PUBLIC_FEED_KEY: 'abc' };

function parseWith(settings: Record<string, string | undefined>) {
  return parseServiceConfig({ ...FEED_SETTINGS, ...settings });
}

describe('parseServiceConfig', () => {
  it('ignores whitespace and trailing slashes, and keeps a path', () => {
    const result = parseServiceConfig({
      EXPO_PUBLIC_FEED_URL: ' HTTPS://Feed.example/api// \n',
      EXPO_PUBLIC_FEED_KEY: ' abc ',
      EXPO_PUBLIC_OCR_URL: 'https://ocr.example:8443/',
      EXPO_PUBLIC_TRANSCRIPTION_URL: 'https://speech.example',
      EXPO_PUBLIC_TRANSCRIPTION_MODEL: ' base.en',
    });
    expect(result).toEqual({
      status: 'valid',
      config: {
        feed: { baseUrl: 'https://feed.example/api', apiKey: 'abc' },
        ocr: { baseUrl: 'https://ocr.example:8443' },
        transcription: { baseUrl: 'https://speech.example', model: 'base.en' },
      },
    });
  });

  it('turns off a feature whose URL is unset or blank', () => {
    expect(parseWith({ EXPO_PUBLIC_OCR_URL: '  ' })).toMatchObject({
      config: { ocr: null, transcription: null },
    });
  });

  it('defaults the transcription model', () => {
    expect(parseWith({ EXPO_PUBLIC_TRANSCRIPTION_URL: 'https://speech.example' })).toMatchObject({
      config: { transcription: { model: 'whisper-1' } },
    });
  });

  it('names every setting that has a problem', () => {
    expect(parseServiceConfig({ EXPO_PUBLIC_OCR_URL: 'ocr.example' })).toEqual({
      status: 'invalid',
      problems: [
        { setting: 'EXPO_PUBLIC_FEED_URL', message: 'EXPO_PUBLIC_FEED_URL is required.' },
        { setting: 'EXPO_PUBLIC_FEED_KEY', message: 'EXPO_PUBLIC_FEED_KEY is required.' },
        {
          setting: 'EXPO_PUBLIC_OCR_URL',
          message: 'EXPO_PUBLIC_OCR_URL must be an absolute https or http URL.',
        },
      ],
    });
  });

  it.each([
    'localhost:8080',
    '127.0.0.1',
    '10.0.2.2:8080',
    '172.16.0.1',
    '172.31.255.255',
    '192.168.1.20',
    '[::1]:8080',
    '[fd12:3456::1]',
  ])('accepts cleartext to %s', (host) => {
    expect(parseWith({ EXPO_PUBLIC_FEED_URL: `http://${host}` }).status).toBe('valid');
  });

  it.each([
    'http://feed.example',
    'http://172.15.0.1',
    'http://172.32.0.1',
    'http://192.0.2.1',
    'http://010.0.0.1',
    'http://10.0.0.1.feed.example',
    'http://localhost.feed.example',
    'http://localhost@feed.example',
    'http://[2001:db8::1]',
    'http://[fd::1]',
    'ftp://127.0.0.1',
    'localhost:8080',
    'https://',
    'https://feed example',
    'https://user:SECRET@feed.example',
    'https://feed.example/?key=SECRET',
    'https://feed.example/#SECRET',
  ])('rejects %s without repeating it', (url) => {
    expect(parseWith({ EXPO_PUBLIC_FEED_URL: url })).toEqual({
      status: 'invalid',
      problems: [
        { setting: 'EXPO_PUBLIC_FEED_URL', message: expect.not.stringContaining('SECRET') },
      ],
    });
  });
});
