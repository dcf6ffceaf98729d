import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {countOf} from '../../../../core/countOf.js';
import {BackHeader, Screen, Sheet} from '../../../components/index.js';
import {confirm} from '../../../store/confirm.js';
import {showToast} from '../../../store/toast.js';
import {ImportPreview} from './ImportPreview.js';
import {ListSource} from './ListSource.js';
import {pickList, usePreview} from './useImport.js';

const DISCARD = {
  title: 'Discard this list?',
  message: "Its words haven't been added to your phrasebook.",
  confirmTitle: 'Discard',
  danger: true,
};

export const ImportScreen = ({navigation}) => {
  const [text, setText] = useState('');
  const [isDone, setIsDone] = useState(false);
  const {data: preview, error, isPending, mutate, reset} = usePreview();

  usePreventRemove(
    !isDone && Boolean(preview || text.trim()),
    async ({data}) => {
      if (preview) {
        reset();
      } else if (await confirm(DISCARD)) {
        navigation.dispatch(data.action);
      }
    },
  );

  useEffect(() => {
    if (isDone) {
      navigation.popTo('Phrasebook');
    }
  }, [isDone, navigation]);

  const handleAdded = count => {
    showToast(`Added ${countOf(count, 'word')} to your phrasebook`);
    setIsDone(true);
  };

  return (
    <Screen>
      <BackHeader title="Import words" twin="导入" />
      <Sheet>
        {preview ? (
          <ImportPreview preview={preview} onAdded={handleAdded} />
        ) : (
          <ListSource
            text={text}
            error={error}
            busy={isPending}
            onChange={setText}
            onPreview={() => mutate(() => text)}
            onPickFile={() => mutate(pickList)}
          />
        )}
      </Sheet>
    </Screen>
  );
};
