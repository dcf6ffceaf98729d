import {create} from 'zustand';

export const useToast = create(() => ({toast: null}));

/** `action` is `{title, onPress}`, as for Undo. */
export const showToast = (message, action) =>
  useToast.setState({toast: {message, action}});

export const hideToast = () => useToast.setState({toast: null});

/** `height` is the distance from the window's bottom to the top of the focused Footer. */
export const useToastClearance = create(() => ({height: 0}));
