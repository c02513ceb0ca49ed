package town

import (
	"cmp"
	"slices"
)

const (
	centralStreetName  = "Rue des Tilleuls"
	centralHouseNumber = 12
	// roadHouseNumber, in the central street, has its address point on the road.
	roadHouseNumber = 14
)

var streetNames = []string{
	"de la République", "Victor Hugo", "Pasteur", "Jean Jaurès", "du Moulin", "de la Gare", "des Vignes", "de l'Église",
	"des Écoles", "du Château", "des Acacias", "de la Fontaine", "des Jardins", "Émile Zola", "du Marché", "des Lilas",
	"Voltaire", "des Peupliers", "de la Liberté", "Saint-Martin", "des Rosiers", "du Lavoir", "Montesquieu", "des Tanneurs",
	"George Sand", "des Chênes", "du Stade", "de la Forge", "Lamartine", "des Cerisiers", "du Pressoir", "Marie Curie",
	"des Glycines", "de la Source", "Molière", "des Marronniers", "du Verger", "Colette", "des Ormes", "de Bellevue",
}

func getStreetName(index int, widthM float64) string {
	kinds := []string{"Rue", "Allée", "Chemin", "Passage", "Cours"}
	kind := kinds[index/len(streetNames)%len(kinds)]
	if widthM > 11 && index < len(streetNames) {
		kind = "Avenue"
	}
	return kind + " " + streetNames[index%len(streetNames)]
}

// numberHouses returns a house number for each plot, or 0 without a frontage: even on the central plot's side, odd on the other.
func numberHouses(plots []plot, centralIndex int) []int {
	type side struct {
		street    *street
		isForward bool
	}
	getSide := func(index int) side {
		outline := plots[index].outline
		front := outline.findFrontage()
		return side{outline[front].street, outline.getEdge(front).Dot(newDirection(outline[front].street.angle)) > 0}
	}
	indexesBySide := map[side][]int{}
	for index, current := range plots {
		if current.outline.findFrontage() >= 0 {
			indexesBySide[getSide(index)] = append(indexesBySide[getSide(index)], index)
		}
	}

	houseNumbers := make([]int, len(plots))
	centralSide := getSide(centralIndex)
	for current, indexes := range indexesBySide {
		direction := newDirection(current.street.angle)
		slices.SortFunc(indexes, func(a, b int) int {
			return cmp.Compare(plots[a].getStreetPoint().Dot(direction), plots[b].getStreetPoint().Dot(direction))
		})
		firstNumber := 1
		if current == centralSide {
			indexes, firstNumber = rotateItems(indexes, slices.Index(indexes, centralIndex), 0), centralHouseNumber
		} else if current.isForward == centralSide.isForward {
			firstNumber = 2
		}
		for position, index := range indexes {
			houseNumbers[index] = firstNumber + 2*position
		}
	}
	return houseNumbers
}

// rotateItems returns items in the same cyclic order, with the item at index from moved to index to.
func rotateItems[T any](items []T, from, to int) []T {
	start := ((from-to)%len(items) + len(items)) % len(items)
	return slices.Concat(items[start:], items[:start])
}
