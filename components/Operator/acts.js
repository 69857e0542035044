export const ACT_LOOKS = {
  dismiss: {icon: 'checkmark-done-outline', tone: 'muted'},
  remove_message: {icon: 'trash-outline', tone: 'warning'},
  stop_show: {icon: 'stop-circle-outline', tone: 'warning'},
  suspend: {icon: 'ban-outline', tone: 'danger'},
  restore: {icon: 'refresh-outline', tone: 'success'},
};

/** The act that takes each kind of reported content down. */
export const TAKE_DOWN = {message: 'remove_message', show: 'stop_show'};
