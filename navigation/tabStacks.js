import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { MoreScreen } from '../screens/account/MoreScreen.js';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen.js';
import { ProductDetailScreen } from '../screens/catalogue/ProductDetailScreen.js';
import { VisualSearchScreen } from '../screens/catalogue/VisualSearchScreen.js';
import { CrmScreen } from '../screens/crm/CrmScreen.js';
import { LeadDetailScreen } from '../screens/crm/LeadDetailScreen.js';
import { LeadFormScreen } from '../screens/crm/LeadFormScreen.js';
import { LeadImportScreen } from '../screens/crm/LeadImportScreen.js';
import { TasksScreen } from '../screens/crm/TasksScreen.js';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen.js';
import { DeckEditorScreen } from '../screens/decks/DeckEditorScreen.js';
import { DecksScreen } from '../screens/decks/DecksScreen.js';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen.js';
import { OrdersScreen } from '../screens/orders/OrdersScreen.js';
import { NewQuoteScreen } from '../screens/quotes/NewQuoteScreen.js';
import { QuoteScreen } from '../screens/quotes/QuoteScreen.js';
import { QuotesScreen } from '../screens/quotes/QuotesScreen.js';
import { CompareScreen } from '../screens/rooms/CompareScreen.js';
import { RoomPreviewScreen } from '../screens/rooms/RoomPreviewScreen.js';
import { ADMIN_SCREENS } from './adminScreens.js';
import { guardScreen } from './guardScreen.js';
import { STACK_SCREEN_OPTIONS } from './screenOptions.js';

const Stack = createStackNavigator();

/** Every tab's stack has these screens, so Back always returns to where the user came from. */
const DETAIL_SCREENS = {
  Compare: CompareScreen,
  DeckEditor: DeckEditorScreen,
  Decks: DecksScreen,
  LeadDetail: LeadDetailScreen,
  LeadForm: LeadFormScreen,
  LeadImport: LeadImportScreen,
  NewQuote: NewQuoteScreen,
  OrderDetail: OrderDetailScreen,
  ProductDetail: ProductDetailScreen,
  Quote: QuoteScreen,
  RoomPreview: RoomPreviewScreen,
  Tasks: TasksScreen,
};

/** A reminder for another lead pushes a new screen instead of reusing the open lead's. */
const getRouteId = ({ params }) => params?.leadId;

/** The first entry of ownScreens is the tab's first screen. */
function createTabStack(ownScreens) {
  const screens = Object.entries({ ...ownScreens, ...DETAIL_SCREENS }).map(([name, Screen]) => (
    <Stack.Screen key={name} name={name} component={guardScreen(Screen)} getId={getRouteId} />
  ));

  return function TabStack() {
    const screenOptions = { ...STACK_SCREEN_OPTIONS, ...(useReducedMotion() && { animation: 'fade' }) };

    return <Stack.Navigator screenOptions={screenOptions}>{screens}</Stack.Navigator>;
  };
}

export const CatalogueStack = createTabStack({
  Catalogue: CatalogueScreen,
  VisualSearch: VisualSearchScreen,
  ...ADMIN_SCREENS,
});
export const QuotesStack = createTabStack({ Quotes: QuotesScreen });
export const CrmStack = createTabStack({ Crm: CrmScreen });
export const DashboardStack = createTabStack({ Dashboard: DashboardScreen });
export const MoreStack = createTabStack({ More: MoreScreen, Orders: OrdersScreen, ...ADMIN_SCREENS });
