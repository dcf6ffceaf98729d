import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../../core/countOf.js';
import {canBePhrase} from '../../../../core/word-lists/index.js';
import {
  Button,
  Footer,
  Notice,
  SwitchRow,
  Text,
} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {GROUPS} from './groups.js';
import {GroupTabs} from './GroupTabs.js';
import {PreviewRow} from './PreviewRow.js';
import {explain, useAddWords} from './useImport.js';

export const ImportPreview = ({preview, onAdded}) => {
  const groups = GROUPS.filter(({name}) => preview[name].length > 0);
  const [group, setGroup] = useState(groups[0]);
  const [choices, setChoices] = useState(new Map());
  const [withPhrases, setWithPhrases] = useState(false);
  const adding = useAddWords(preview);

  const phraseCount = preview.notFound.filter(canBePhrase).length;
  const count =
    preview.matched.length +
    preview.ambiguous.length +
    (withPhrases ? phraseCount : 0);

  const handleChoose = (row, word) =>
    setChoices(new Map(choices).set(row, word));
  const handleAdd = () =>
    adding.mutate({choices, withPhrases}, {onSuccess: onAdded});

  const header = (
    <View style={styles.header}>
      <GroupTabs
        groups={groups}
        preview={preview}
        selected={group}
        onSelect={setGroup}
      />
      <Text variant="small" color="muted">
        {group.about}
      </Text>
      {group.name === 'notFound' && phraseCount > 0 && (
        <SwitchRow
          title="Add as my own phrases"
          detail="With pinyin, audio and your list's meaning"
          checked={withPhrases}
          onChange={setWithPhrases}
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={preview[group.name]}
        extraData={choices}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => (
          <PreviewRow
            row={item}
            chosen={choices.get(item)}
            onChoose={handleChoose}
          />
        )}
      />
      <Footer>
        {adding.error && <Notice error message={explain(adding.error)} />}
        <Button
          title={count ? `Add ${countOf(count, 'word')}` : 'Nothing new to add'}
          icon={count ? 'star' : undefined}
          busy={adding.isPending}
          disabled={count === 0}
          onPress={handleAdd}
        />
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  list: {paddingHorizontal: size.gutter},
  header: {gap: size.gap, paddingTop: 24, paddingBottom: 4},
});
