/** The authenticated user of a request or socket. */
export interface Viewer {
  id: string;
  sessionId: string;
  isProfileComplete: boolean;
  isSuspended: boolean;
  isModerator: boolean;
  /** The ids of the viewer's fields, methods and instruments. A tag id is unique across kinds. */
  tagIds: number[];
}
