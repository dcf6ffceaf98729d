import {playAudio, usePlayback} from '../../services/audio.js';
import {IconButton} from '../IconButton.js';

export const AudioButton = ({
  audioKey,
  label = 'Play audio',
  fill = 'inset',
  ...props
}) => {
  const playing = usePlayback(state => state.audioKey === audioKey);
  return (
    <IconButton
      icon={playing ? 'volume-high' : 'volume-medium'}
      label={label}
      fill={playing ? 'sun' : fill}
      onPress={() => playAudio(audioKey)}
      {...props}
    />
  );
};
