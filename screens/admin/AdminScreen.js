import { DetailLayout, ListCard, MenuRow, ScrollContent } from '../../components/ui/index.js';

const SECTIONS = [
  { routeName: 'Users', icon: 'users', title: 'Users', subtitle: 'Issue and disable accounts' },
  { routeName: 'PriceLists', icon: 'tag', title: 'Price lists', subtitle: 'Prices, currencies and dates' },
  { routeName: 'Products', icon: 'grid', title: 'Products', subtitle: 'The range and its images' },
  { routeName: 'Import', icon: 'upload', title: 'Import', subtitle: 'From a CSV or Excel file' },
  {
    routeName: 'CompanySettings',
    icon: 'briefcase',
    title: 'Company',
    subtitle: 'Letterhead, tax and terms',
  },
];

export function AdminScreen({ navigation }) {
  return (
    <DetailLayout title="Admin">
      <ScrollContent>
        <ListCard>
          {SECTIONS.map(({ routeName, ...rowProps }) => (
            <MenuRow key={routeName} {...rowProps} onPress={() => navigation.navigate(routeName)} />
          ))}
        </ListCard>
      </ScrollContent>
    </DetailLayout>
  );
}
