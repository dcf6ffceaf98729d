import {ChatScreen} from './chat/ChatScreen.js';
import {TutorScreen} from './list/TutorScreen.js';
import {startConversationSync} from './state/conversations.js';
import {restorePendingQuestion} from './state/drafts.js';

export const tutorFeature = {
  tab: {name: 'Tutor', icon: 'chatbubble-ellipses', component: TutorScreen},
  screens: {Chat: ChatScreen},
  onAccountOpen: user => {
    restorePendingQuestion();
    return startConversationSync(user.id);
  },
};
