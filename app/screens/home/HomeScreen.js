import { useCategoriesQuery } from '../../api/catalogue.js';
import { Card } from '../../components/Card.js';
import { MenuRow } from '../../components/MenuRow.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';

export function HomeScreen({ navigation }) {
  return (
    <Screen title="Hob & Hatch" isTab>
      <QueryState query={useCategoriesQuery()}>
        {(categories) => (
          <Card title="Shop by category">
            {categories
              .filter((category) => !category.parentId)
              .map(({ id, name }) => (
                <MenuRow
                  key={id}
                  icon="grid-outline"
                  label={name}
                  onPress={() => navigation.navigate('Category', { categoryId: id })}
                />
              ))}
          </Card>
        )}
      </QueryState>
    </Screen>
  );
}
