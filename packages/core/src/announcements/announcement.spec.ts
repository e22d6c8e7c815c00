import { selectOutputChannel } from './announcement';

const DEFAULTS = { isVoiceOn: true, isScreenReaderOn: true, isForeground: true };

describe('selectOutputChannel', () => {
  it.each(['match', 'arriving', 'watch', 'detection'] as const)(
    'gives a %s message to the app’s voice while a screen reader is on',
    (kind) => expect(selectOutputChannel(kind, DEFAULTS)).toBe('voice'),
  );

  it('gives a screen message to the screen reader when it is on', () => {
    expect(selectOutputChannel('screen', DEFAULTS)).toBe('screen-reader');
  });

  it('gives a screen message to the app’s voice without a screen reader', () => {
    expect(selectOutputChannel('screen', { ...DEFAULTS, isScreenReaderOn: false })).toBe('voice');
  });

  it('gives every message to the app’s voice in the background', () => {
    expect(selectOutputChannel('notice', { ...DEFAULTS, isForeground: false })).toBe('voice');
  });

  it('gives a match to the screen reader when the voice is off', () => {
    expect(selectOutputChannel('match', { ...DEFAULTS, isVoiceOn: false })).toBe('screen-reader');
  });

  it('selects no channel when both are off', () => {
    const conditions = { ...DEFAULTS, isVoiceOn: false, isScreenReaderOn: false };
    expect(selectOutputChannel('match', conditions)).toBe('none');
  });
});
