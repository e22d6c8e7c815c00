export * from './route-code-key';
