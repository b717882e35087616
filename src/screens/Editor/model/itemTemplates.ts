import type {Schemas} from '../../../api/types';
import {i18n} from '../../../i18n';
import type {Exam} from '../../../utils/exams';
import type {Goal} from '../../../utils/profileOptions';
import type {Section} from '../../../utils/sections';
import {createSection, EMPTY_DOCUMENT, EMPTY_PASSAGE, EMPTY_TRACK} from './emptyValues';

type ItemDocument = Schemas['ItemDocument'];
type InterviewType = NonNullable<ItemDocument['interviewType']>;

export function listExamSections(exam: Exam | null): [Section, ...Section[]] {
  return exam === 'gre'
    ? ['verbal', 'quant', 'writing']
    : ['listening', 'reading', 'writing', 'speaking'];
}

function listExamTemplates(exam: Exam): Partial<ItemDocument>[] {
  const sections = listExamSections(exam);
  return [
    ...sections.map(section => ({
      exam,
      format: 'topical' as const,
      section,
      sections: [createSection(section)],
    })),
    {exam, format: 'mock', tier: 'full', sections: sections.map(createSection)},
    ...(exam === 'gre'
      ? []
      : ([
          {exam, kind: 'audio', format: 'lecture', section: 'listening', audio: EMPTY_TRACK},
          {exam, kind: 'passage', section: 'reading', passage: EMPTY_PASSAGE},
        ] as const)),
  ];
}

function listInterviewTemplates(interviewType: InterviewType): Partial<ItemDocument>[] {
  const tutorial: Partial<ItemDocument> = {
    kind: 'tutorial',
    interviewType,
    section: 'interview',
    sections: [createSection('interview')],
  };
  return [tutorial, {...tutorial, format: 'mock', tier: 'full'}];
}

const VOCABULARY_TEMPLATES: Partial<ItemDocument>[] = [
  {kind: 'deck', section: 'vocabulary'},
  {
    kind: 'tutorial',
    section: 'vocabulary',
    audio: EMPTY_TRACK,
    sections: [createSection('vocabulary')],
  },
  {kind: 'clip', section: 'vocabulary', video: EMPTY_TRACK},
];

/** Returns an empty document for each kind of item that learners with `goal` see. */
export function listTemplates(goal: Goal): ItemDocument[] {
  const isInterview = goal === 'visa' || goal === 'job' || goal === 'phd';
  const templates = isInterview ? listInterviewTemplates(goal) : listExamTemplates(goal);
  return [...templates, ...VOCABULARY_TEMPLATES].map(template => ({
    ...EMPTY_DOCUMENT,
    ...template,
  }));
}

/** "Listening test" or "Word tutorial". */
export function formatItemKind({
  kind,
  section,
  format,
}: Pick<ItemDocument, 'kind' | 'section' | 'format'>): string {
  const t = i18n.getFixedT(null, 'editor', 'kinds');
  if (format === 'level_check' || format === 'short_mock') {
    return i18n.t(`format.${format}`);
  }
  if (kind === 'test') {
    return section ? t('sectionTest', {section: i18n.t(`section.${section}`)}) : t('mockTest');
  }
  if (kind === 'tutorial' && section === 'interview') {
    return t(format ? 'mockInterview' : 'interviewTutorial');
  }
  return t(kind);
}

/** A test's `section` is the one that all its sections share, or null. */
export function deriveSection(document: ItemDocument): ItemDocument {
  const [section, ...otherSections] = new Set(document.sections.map(entry => entry.section));
  if (document.kind !== 'test' || section === undefined) {
    return document;
  }
  return {...document, section: otherSections.length === 0 ? section : null};
}
