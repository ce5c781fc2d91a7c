export { DiaryConfirmationCard } from './DiaryConfirmationCard';
export { DiaryDayCard } from './DiaryDayCard';
export { DiaryEntryList } from './DiaryEntryList';
export { DiaryLegalNotice } from './DiaryLegalNotice';
export { DiaryLegend } from './DiaryLegend';
export { DiaryTimeline } from './DiaryTimeline';
export { ShareDiarySheet } from './ShareDiarySheet';
