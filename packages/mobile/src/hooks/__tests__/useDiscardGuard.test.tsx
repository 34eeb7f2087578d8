import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { FeedbackProvider } from '../../context/FeedbackContext';
import { useDiscardGuard } from '../useDiscardGuard';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const EmptyScreen = () => null;

function SavedForm() {
  useDiscardGuard({ isDirty: true, isSaved: true, message: '' });
  return null;
}

function listRouteNames() {
  return navigation.getRootState().routes.map(route => route.name);
}

describe('a saved form below another screen', () => {
  beforeEach(() => {
    const routes = [{ name: 'Home' }, { name: 'Form' }, { name: 'Thread' }];
    render(
      <FeedbackProvider>
        <NavigationContainer ref={navigation} initialState={{ routes }}>
          <Stack.Navigator>
            <Stack.Screen name="Home" component={EmptyScreen} />
            <Stack.Screen name="Form" component={SavedForm} />
            <Stack.Screen name="Thread" component={EmptyScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </FeedbackProvider>
    );
  });

  it('does not pop the screen above it', () => {
    expect(listRouteNames()).toEqual(['Home', 'Form', 'Thread']);
  });

  it('closes when it regains focus', () => {
    act(() => navigation.goBack());

    expect(listRouteNames()).toEqual(['Home']);
  });
});
