import { useEffect, useEffectEvent, useRef } from 'react';
import { useDevice } from '../../../context/DeviceContext';
import { listDueSteps } from '../../../domain/navigation/announcements';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { formatAnnouncement } from './routeLabels';

const STATUS_ANNOUNCEMENTS = {
  off_route: 'You are off the truck route.',
  arrived: 'You have arrived.',
};

/** Speaks each step of one path once, and each change of status that needs attention. */
export function useSpokenGuidance(path, { status, alongM }) {
  const { speech } = useDevice();
  const [isMuted, setIsMuted] = useLocalValue('navigation-muted');
  const announcedIndexRef = useRef(-1);

  const announce = useEffectEvent((text) => {
    if (!isMuted) speech.speak(text);
  });

  useEffect(() => {
    if (status !== 'on_route') return;
    for (const step of listDueSteps(path, alongM)) {
      if (step.index > announcedIndexRef.current) {
        announcedIndexRef.current = step.index;
        announce(formatAnnouncement(step, step.alongM - alongM));
      }
    }
  }, [alongM, path, status]);

  useEffect(() => {
    if (status in STATUS_ANNOUNCEMENTS) announce(STATUS_ANNOUNCEMENTS[status]);
  }, [status]);

  useEffect(
    () => () => {
      speech.stop();
    },
    [speech],
  );

  function toggleMute() {
    speech.stop();
    setIsMuted(!isMuted);
  }

  return { isMuted: Boolean(isMuted), toggleMute };
}
