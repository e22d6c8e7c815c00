import {
  ANNOUNCEMENT_POLICIES,
  URGENT_PRIORITY,
  type Announcement,
  type AnnouncementKind,
} from './announcement';

export interface AnnouncementPlayer {
  /** Resolves when the message has been delivered. Never rejects. */
  play(announcement: Announcement): Promise<void>;
  /** Cuts off the message that is playing. */
  stop(): void;
}

export interface AnnouncementQueue {
  /** Messages of one call play in order, and do not replace each other. */
  enqueue(...announcements: Announcement[]): void;
  /** Removes the playing and the waiting messages of these kinds. */
  cancel(...kinds: AnnouncementKind[]): void;
  clear(): void;
  waitUntilIdle(): Promise<void>;
}

interface QueueEntry {
  announcement: Announcement;
  expiresAtMs: number;
}

function getPriority({ announcement }: QueueEntry): number {
  return ANNOUNCEMENT_POLICIES[announcement.kind].priority;
}

function isMadeObsolete(entry: QueueEntry, incoming: Announcement): boolean {
  const policy = ANNOUNCEMENT_POLICIES[incoming.kind];
  // An alert still holds after an urgent message; a countdown or an earlier result does not.
  if (policy.priority === URGENT_PRIORITY) return entry.announcement.kind !== 'alert';
  return policy.replacesSameKind && entry.announcement.kind === incoming.kind;
}

export function createAnnouncementQueue(
  player: AnnouncementPlayer,
  getNowMs: () => number,
): AnnouncementQueue {
  let playing: QueueEntry | null = null;
  let waiting: QueueEntry[] = [];
  let idleCallbacks: (() => void)[] = [];

  function stopPlaying() {
    playing = null;
    player.stop();
  }

  function removeEntries(shouldRemove: (entry: QueueEntry) => boolean) {
    waiting = waiting.filter((entry) => !shouldRemove(entry));
    if (playing && shouldRemove(playing)) stopPlaying();
  }

  function playNext() {
    if (playing) return;
    const [entry, ...rest] = waiting.filter(({ expiresAtMs }) => expiresAtMs >= getNowMs());
    waiting = rest;
    if (!entry) {
      idleCallbacks.forEach((callback) => callback());
      idleCallbacks = [];
      return;
    }
    playing = entry;
    void player.play(entry.announcement).then(() => {
      if (playing !== entry) return;
      playing = null;
      playNext();
    });
  }

  function enqueue(...announcements: Announcement[]) {
    removeEntries((entry) => announcements.some((incoming) => isMadeObsolete(entry, incoming)));
    const entries = announcements.map((announcement) => ({
      announcement,
      expiresAtMs: getNowMs() + ANNOUNCEMENT_POLICIES[announcement.kind].maxAgeMs,
    }));
    if (playing && Math.max(...entries.map(getPriority)) > getPriority(playing)) {
      // An alert is announced only once, so an interrupted one starts again afterwards.
      if (playing.announcement.kind === 'alert') waiting.unshift({ ...playing });
      stopPlaying();
    }
    waiting = [...waiting, ...entries].sort((a, b) => getPriority(b) - getPriority(a));
    playNext();
  }

  return {
    enqueue,
    cancel(...kinds) {
      removeEntries(({ announcement }) => kinds.includes(announcement.kind));
      playNext();
    },
    clear() {
      removeEntries(() => true);
      playNext();
    },
    waitUntilIdle() {
      return playing ? new Promise((resolve) => idleCallbacks.push(resolve)) : Promise.resolve();
    },
  };
}
