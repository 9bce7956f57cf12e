import { createDraft } from './menuDraft';
import { applyMenuEdits, computeMenuEdits } from './menuEdits';

function buildMenu(capsByDishId) {
  return {
    items: Object.entries(capsByDishId).map(([dishId, portionCap]) => ({
      dishId,
      portionCap,
      dish: { id: dishId },
    })),
  };
}

test('edits applied to a later menu keep the changes of both, and take precedence where both changed a dish', () => {
  const edits = computeMenuEdits(
    buildMenu({ soup: 10, stew: 10, pie: 10, tacos: 10 }),
    createDraft(buildMenu({ curry: 5, soup: 20, stew: 10, tacos: 10 })),
  );

  const draft = applyMenuEdits(
    buildMenu({ soup: 30, stew: 40, pie: 50, salad: 60 }),
    edits,
  );

  expect(draft).toEqual(
    createDraft(buildMenu({ curry: 5, soup: 20, stew: 40, salad: 60 })),
  );
});
