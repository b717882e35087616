import type {ReactElement} from 'react';

import {useStartAlignment} from '../../../api/editorMedia';
import type {Schemas} from '../../../api/types';
import {i18n} from '../../../i18n';
import {formatTimer} from '../../../utils/formatDuration';
import {joinDetails} from '../../../utils/joinDetails';
import {FormList} from '../fields/FormList';
import {FieldError} from '../fields/FormScreen';
import {EMPTY_LINE} from '../model/emptyValues';
import {type Field, getField} from '../model/field';
import {applyAlignment, attachMedia, hasUntimedLines} from '../model/tracks';
import {AlignmentStatus} from './AlignmentStatus';
import {ScriptSources} from './ScriptSources';
import {TrackMedia} from './TrackMedia';

type Track = Schemas['Track'];

function describeLine({text, speaker, startMs, endMs}: Schemas['TrackLine']) {
  const times =
    startMs === null || endMs === null
      ? i18n.t('track.untimed', {ns: 'editor'})
      : `${formatTimer(startMs / 1000)}–${formatTimer(endMs / 1000)}`;
  return {title: text, subtitle: joinDetails(speaker, times)};
}

export function TrackForm({field}: {field: Field<Track>}): ReactElement {
  const track = field.value;
  // The track can be deleted while the job runs.
  const startAlignment = useStartAlignment((request, timedLines) =>
    field.updateValue(current => current && applyAlignment(current, request, timedLines)),
  );

  function changeTrack(newTrack: Track) {
    field.setValue(newTrack);
    if (newTrack.mediaKey && hasUntimedLines(newTrack)) {
      startAlignment({mediaKey: newTrack.mediaKey, lines: newTrack.lines});
    }
  }

  return (
    <>
      <TrackMedia
        track={track}
        kind={field.path === 'video' ? 'video' : 'audio'}
        onUploaded={media => changeTrack(attachMedia(track, media))}
      />
      <FieldError field={getField(field, 'mediaKey')} />
      <FormList
        field={getField(field, 'lines')}
        name="lines"
        describeEntry={describeLine}
        onAdd={addLine => addLine(EMPTY_LINE)}
      >
        <ScriptSources
          lines={track.lines}
          onChange={lines => changeTrack({...track, voices: {}, lines})}
        />
        <AlignmentStatus track={track} onStart={startAlignment} />
      </FormList>
    </>
  );
}
