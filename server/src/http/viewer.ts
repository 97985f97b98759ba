/** The authenticated user of a request or socket. Use cases receive only its `id`. */
export interface Viewer {
  id: string;
  sessionId: string;
  isProfileComplete: boolean;
  isSuspended: boolean;
  isHidden: boolean;
  isModerator: boolean;
}
