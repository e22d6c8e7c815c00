import type { AnnouncementKind } from './announcement';
import { createAnnouncementQueue } from './announcement-queue';

/** Each message's text is its kind, or the given text. */
function createQueueFixture() {
  const playedTexts: string[] = [];
  const clock = { nowMs: 0 };
  let resolvePlaying = () => {};
  const player = {
    play({ text }: { text: string }) {
      playedTexts.push(text);
      return new Promise<void>((resolve) => (resolvePlaying = resolve));
    },
    stop: jest.fn(() => resolvePlaying()),
  };
  const queue = createAnnouncementQueue(player, () => clock.nowMs);
  return {
    queue,
    player,
    clock,
    playedTexts,
    enqueue: (kind: AnnouncementKind, text: string = kind) => queue.enqueue({ kind, text }),
    async finishMessages(count: number) {
      for (let index = 0; index < count; index += 1) {
        resolvePlaying();
        await Promise.resolve();
      }
    },
  };
}

describe('createAnnouncementQueue', () => {
  it.each([
    ['match', 'watch'],
    ['match', 'arriving'],
    ['arriving', 'detection'],
    ['watch', 'hint'],
    ['detection', 'hint'],
    ['detection', 'screen'],
  ] as const)('lets %s interrupt %s at once', (incoming, playing) => {
    const { enqueue, player, playedTexts } = createQueueFixture();
    enqueue(playing);
    enqueue(incoming);
    expect(player.stop).toHaveBeenCalledTimes(1);
    expect(playedTexts).toEqual([playing, incoming]);
  });

  it.each([
    ['detection', 'match'],
    ['detection', 'watch'],
    ['hint', 'detection'],
    ['notice', 'screen'],
  ] as const)('makes %s wait for %s', async (incoming, playing) => {
    const { enqueue, finishMessages, playedTexts } = createQueueFixture();
    enqueue(playing);
    enqueue(incoming);
    expect(playedTexts).toEqual([playing]);
    await finishMessages(1);
    expect(playedTexts).toEqual([playing, incoming]);
  });

  it('plays waiting messages in order of priority', async () => {
    const { enqueue, finishMessages, playedTexts } = createQueueFixture();
    (['match', 'screen', 'alert', 'watch'] as const).forEach((kind) => enqueue(kind));
    await finishMessages(3);
    expect(playedTexts).toEqual(['match', 'watch', 'alert', 'screen']);
  });

  it('does not advance when an interrupted message settles', async () => {
    const { enqueue, playedTexts } = createQueueFixture();
    enqueue('hint');
    enqueue('watch');
    enqueue('detection');
    await Promise.resolve();
    expect(playedTexts).toEqual(['hint', 'watch']);
  });

  it('drops a message that is out of date when its turn comes', async () => {
    const { enqueue, clock, finishMessages, playedTexts } = createQueueFixture();
    enqueue('watch');
    enqueue('detection');
    clock.nowMs = 5_001;
    await finishMessages(1);
    expect(playedTexts).toEqual(['watch']);
  });

  it('drops a waiting countdown on a match', async () => {
    const { enqueue, finishMessages, playedTexts } = createQueueFixture();
    (['detection', 'watch', 'match'] as const).forEach((kind) => enqueue(kind));
    await finishMessages(2);
    expect(playedTexts).toEqual(['detection', 'match']);
  });

  it('repeats an interrupted alert', async () => {
    const { enqueue, finishMessages, playedTexts } = createQueueFixture();
    enqueue('alert');
    enqueue('arriving');
    await finishMessages(1);
    expect(playedTexts).toEqual(['alert', 'arriving', 'alert']);
  });

  it('replaces a hint with a newer one', () => {
    const { enqueue, playedTexts } = createQueueFixture();
    enqueue('hint', 'first');
    enqueue('hint', 'second');
    expect(playedTexts).toEqual(['first', 'second']);
  });

  it('plays every message of one call', async () => {
    const { queue, finishMessages, playedTexts } = createQueueFixture();
    queue.enqueue({ kind: 'sample', text: 'first' }, { kind: 'sample', text: 'second' });
    await finishMessages(1);
    expect(playedTexts).toEqual(['first', 'second']);
  });

  it('cancels only the given kinds', () => {
    const { queue, enqueue, playedTexts } = createQueueFixture();
    (['detection', 'detection', 'watch'] as const).forEach((kind) => enqueue(kind));
    queue.cancel('detection');
    expect(playedTexts).toEqual(['detection', 'watch']);
  });

  it('becomes idle only after the last message', async () => {
    const { queue, enqueue, finishMessages } = createQueueFixture();
    const onIdle = jest.fn();
    enqueue('watch');
    enqueue('alert');
    const idle = queue.waitUntilIdle().then(onIdle);
    await finishMessages(1);
    expect(onIdle).not.toHaveBeenCalled();
    await finishMessages(1);
    await idle;
    expect(onIdle).toHaveBeenCalled();
  });
});
