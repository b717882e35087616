import type {Schemas} from '../api/types';

export type Section = NonNullable<Schemas['ItemSummary']['section']>;
