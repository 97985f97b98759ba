import { createUserStore } from './userStores';

/** Whether the user has confirmed the notice that precedes their first attachment. */
export const usePatientDataNoticeStore = createUserStore({
  name: 'patientDataNotice',
  initialState: { hasSeenPatientDataNotice: false },
});
