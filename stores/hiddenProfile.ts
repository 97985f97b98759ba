import { create } from 'zustand';

/** `hasRefusal`: the server refused a write with `profile_hidden`, and no screen has explained it. */
export const useHiddenProfileStore = create(() => ({ hasRefusal: false }));
