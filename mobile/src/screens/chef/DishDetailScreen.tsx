import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { CommentCard } from '@/components/chefDish/CommentCard';
import { DishOverview } from '@/components/chefDish/DishOverview';
import { DishRatings } from '@/components/chefDish/DishRatings';
import { ReprintNotice } from '@/components/chefDish/ReprintNotice';
import { QueryView } from '@/components/feedback/QueryView';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { TitledSection } from '@/components/layout/TitledSection';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import {
  useChefDish,
  useDishComments,
  useDishRatingSummary,
} from '@/hooks/useChefDishes';
import type { ChefScreenProps } from '@/navigation/chefRoutes';
import { spacing } from '@/theme';

export function DishDetailScreen({
  navigation,
  route,
}: ChefScreenProps<'DishDetail'>): ReactElement {
  const { dishId, hasLabelChanged } = route.params;
  const dishQuery = useChefDish(dishId);
  const summaryQuery = useDishRatingSummary(dishId);
  const commentsQuery = useDishComments(dishId);

  function refetchQueries(): ReturnType<typeof commentsQuery.refetch> {
    void dishQuery.refetch();
    void summaryQuery.refetch();
    return commentsQuery.refetch();
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          title="Dish"
          onBack={() => navigation.goBack()}
          trailing={
            dishQuery.data && (
              <IconButton
                icon="edit-2"
                label="Edit dish"
                size={20}
                onPress={() => navigation.navigate('DishForm', { dishId })}
              />
            )
          }
        />
      }>
      <QueryView query={{ ...dishQuery, refetch: refetchQueries }}>
        {dish => (
          <PagedList
            query={{ ...commentsQuery, refetch: refetchQueries }}
            header={
              <View style={styles.header}>
                {hasLabelChanged && <ReprintNotice dishId={dishId} />}
                <DishOverview dish={dish} />
                <TitledSection title="Ratings">
                  <QueryView query={summaryQuery}>
                    {summary => <DishRatings dish={dish} summary={summary} />}
                  </QueryView>
                </TitledSection>
                {dish.ratingCount > 0 && (
                  <AppText
                    role="heading"
                    variant="subheading"
                    style={styles.commentsTitle}>
                    Comments
                  </AppText>
                )}
              </View>
            }
            getItemKey={rating => rating.id}
            renderItem={rating => <CommentCard rating={rating} />}
            emptyView={
              <AppText color="textSecondary">
                {dish.ratingCount > 0 &&
                  'No one has added a comment to their rating yet.'}
              </AppText>
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gutter },
  commentsTitle: { paddingVertical: spacing.sm },
});
