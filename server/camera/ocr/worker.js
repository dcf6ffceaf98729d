import {on} from 'node:events';

// Subscribe before the slow import, so that no message is lost.
const messages = on(process, 'message', {close: ['disconnect']});

// The empty callback ignores a closed channel: the server has already exited.
const sendResponse = response => process.send(response, () => {});

try {
  const {createOcrEngine} = await import('./createOcrEngine.js');
  // The first message is the model set; each later one is an image.
  const {value: firstMessage} = await messages.next();
  const recognizeBoxes = await createOcrEngine(firstMessage[0]);
  for await (const [pixels] of messages) {
    sendResponse({boxes: await recognizeBoxes(pixels)});
  }
} catch (error) {
  sendResponse({error});
}
