import type { Schemas } from '@/lib/api/types';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';

interface ActionDisplay {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const ACTIVITY_ACTIONS: Record<Schemas['ActivityAction'], ActionDisplay> = {
  alert_rule_changed: { label: 'Changed alert rules', icon: 'rules', tone: 'warning' },
  armed: { label: 'Armed the site', icon: 'armed', tone: 'success' },
  camera_added: { label: 'Added a camera', icon: 'camera', tone: 'neutral' },
  camera_changed: { label: 'Changed a camera', icon: 'camera', tone: 'neutral' },
  camera_removed: { label: 'Removed a camera', icon: 'cameraOff', tone: 'warning' },
  disarmed: { label: 'Disarmed the site', icon: 'disarmed', tone: 'warning' },
  dispatch_cancel_requested: { label: 'Asked to cancel help', icon: 'emergency', tone: 'warning' },
  dispatch_requested: { label: 'Requested help', icon: 'emergency', tone: 'danger' },
  dispatch_updated: { label: 'Updated a help request', icon: 'monitoring', tone: 'info' },
  event_confirmed: { label: 'Marked real', icon: 'flag', tone: 'danger' },
  event_dismissed: { label: 'Dismissed', icon: 'check', tone: 'neutral' },
  event_noted: { label: 'Added a note', icon: 'note', tone: 'info' },
  event_reopened: { label: 'Marked as new again', icon: 'undo', tone: 'neutral' },
  gateway_paired: { label: 'Paired a gateway', icon: 'gateway', tone: 'neutral' },
  gateway_removed: { label: 'Removed the gateway', icon: 'gateway', tone: 'warning' },
  monitoring_changed: { label: 'Changed monitoring', icon: 'monitoring', tone: 'warning' },
  schedule_changed: { label: 'Changed the arming schedule', icon: 'calendar', tone: 'warning' },
  signed_in: { label: 'Signed in', icon: 'key', tone: 'neutral' },
  site_added: { label: 'Added a site', icon: 'site', tone: 'neutral' },
  site_changed: { label: 'Changed site details', icon: 'site', tone: 'neutral' },
  site_contacts_changed: { label: 'Changed emergency contacts', icon: 'phone', tone: 'neutral' },
  staff_invited: { label: 'Invited someone', icon: 'invite', tone: 'accent' },
  staff_removed: { label: 'Removed someone', icon: 'people', tone: 'accent' },
  staff_role_changed: { label: 'Changed a role', icon: 'people', tone: 'accent' },
  video_exported: { label: 'Saved a clip', icon: 'download', tone: 'info' },
  video_watched: { label: 'Watched video', icon: 'visibility', tone: 'info' },
};
