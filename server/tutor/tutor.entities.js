import {EntitySchema} from 'typeorm';

export const Conversation = new EntitySchema({
  name: 'Conversation',
  tableName: 'conversations',
  columns: {
    id: {type: 'uuid', primary: true},
    userId: {name: 'user_id', type: 'uuid'},
    title: {type: 'text'},
    about: {type: 'text', nullable: true},
    preview: {type: 'text', default: ''},
    // Incremented on each change to the messages, so a client knows what to fetch.
    revision: {type: 'integer', default: 0},
    createdAt: {name: 'created_at', type: 'timestamptz'},
    updatedAt: {name: 'updated_at', type: 'timestamptz'},
  },
});

/** A question and its reply are stored together, at adjacent positions. */
export const Message = new EntitySchema({
  name: 'Message',
  tableName: 'messages',
  columns: {
    conversationId: {name: 'conversation_id', type: 'uuid', primary: true},
    position: {type: 'integer', primary: true},
    id: {type: 'uuid'},
    role: {type: 'text'},
    text: {type: 'text'},
    // complete, stopped (the client disconnected) or unfinished.
    status: {type: 'text'},
    // Whether the question counts against the daily limit.
    counted: {type: 'boolean', default: false},
    createdAt: {name: 'created_at', type: 'timestamptz'},
  },
});

export const serializeMessage = ({position, counted, ...message}) => message;
