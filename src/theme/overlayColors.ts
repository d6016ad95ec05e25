/** For the camera, the viewer and anything drawn over a photo. They are the same in both themes. */
export const OVERLAY_COLORS = {
  background: '#000000',
  content: '#FFFFFF',
  onContent: '#14212E',
  control: 'rgba(0, 0, 0, 0.65)',
  recording: '#E5372C',
  recordingLabel: '#C5281F',
};
