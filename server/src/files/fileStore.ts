export interface FileStore {}
