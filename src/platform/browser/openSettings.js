import {showToast} from '../../store/toast.js';

// A web page has no API to open the browser's permission settings.
export const openSettings = () =>
  showToast('Open the site settings from the icon beside the address bar.');
