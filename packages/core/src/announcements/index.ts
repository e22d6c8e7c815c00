export {
  selectOutputChannel,
  type Announcement,
  type AnnouncementKind,
  type OutputChannel,
} from './announcement';
export * from './announcement-queue';
export * from './phrases';
