export const SALE_STAGE_LOOKS = {
  arranging: {tone: 'warning', icon: 'time'},
  completed: {tone: 'success', icon: 'checkmark-circle'},
  fellThrough: {tone: 'danger', icon: 'close-circle'},
  rerun: {tone: 'brand', icon: 'repeat'},
};
