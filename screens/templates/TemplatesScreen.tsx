import { ScrollContent } from '../../components/layout/scrolling';
import { TabScreen, TabTitle } from '../../components/layout/TabScreen';

export function TemplatesScreen() {
  return (
    <TabScreen>
      <ScrollContent>
        <TabTitle title="Templates" />
      </ScrollContent>
    </TabScreen>
  );
}
