import type {TestPage} from '../../../utils/testPages';
import type {PageNavigation} from '../hooks/usePageNavigation';

export interface PageProps {
  /** The open page. */
  page: TestPage;
  /** Every page of the section. */
  pages: TestPage[];
  navigation: PageNavigation;
}
