import { ComposerScreen } from './composer/ComposerScreen';
import { DiscoverScreen } from './discover/DiscoverScreen';
import { SearchScreen } from './discover/SearchScreen';
import { PostScreen } from './post/PostScreen';
import { ReactorsScreen } from './ReactorsScreen';
import { ReportScreen } from './ReportScreen';
import { StoryScreen } from './story/StoryScreen';

export const feedScreens = {
  Composer: ComposerScreen,
  Post: PostScreen,
  Reactors: ReactorsScreen,
  Story: { screen: StoryScreen, options: { animation: 'fade' as const } },
  Report: ReportScreen,
  Discover: DiscoverScreen,
  PeopleSearch: SearchScreen,
};
