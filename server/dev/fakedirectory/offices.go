package fakedirectory

const namePrefix = "Service départemental des impôts fonciers (SDIF) "

// ListDevOffices returns the offices of the dev communes. Gap (05061) has none, as in the real directory.
// The streets are invented, and the phone numbers are in the ranges reserved for fiction.
func ListDevOffices() []Office {
	return []Office{
		{
			ID: "80b709cd-1092-5568-a3de-c289d287b83c", Name: namePrefix + "Ain - Bourg-en-Bresse",
			SeatInseeCode: "01053", InseeCodes: []string{"01053", "01290"},
			Email: "sdif.ain@impots.example", Phone: "04 65 71 20 01",
			Addresses: []Address{{
				Type: "Adresse", Street: "18 rue des Arpenteurs", PostBox: "CS 40210", Postcode: "01012", City: "Bourg-en-Bresse Cedex",
				Longitude: "5.2266", Latitude: "46.2093",
			}},
		},
		{
			ID: "05fea491-e7a1-5d07-960a-af0a01625219", Name: namePrefix + "Aisne - Laon",
			SeatInseeCode: "02408", InseeCodes: []string{"02408"},
			Email: "bounce@impots.example", Phone: "03 53 01 20 02",
			Addresses: []Address{{
				Type: "Adresse", Street: "4 place du Bornage", Postcode: "02016", City: "Laon Cedex",
				Longitude: "3.6241", Latitude: "49.5641",
			}},
		},
		{
			ID: "98f79f0a-277d-510e-9f35-02505bf6c650", Name: namePrefix + "Gironde - Bordeaux",
			SeatInseeCode: "33063", InseeCodes: []string{"33063"},
			Phone: "05 36 49 20 33",
			Addresses: []Address{{
				Type: "Adresse", Street: "27 cours des Géomètres", PostBox: "BP 42", Postcode: "33090", City: "Bordeaux Cedex",
				Longitude: "-0.6012", Latitude: "44.8408",
			}},
		},
		{
			ID: "1cae6179-51ff-517a-b665-1cbb49bd920a", Name: namePrefix + "Lozère - Mende",
			SeatInseeCode: "48095", InseeCodes: []string{"48092"},
			Email: "sdif.lozere@impots.example", Phone: "04 65 71 20 48",
			Addresses: []Address{{
				Type: "Adresse", Street: "9 allée des Terriers", Postcode: "48000", City: "Mende",
				Longitude: "3.5006", Latitude: "44.5181",
			}},
		},
		{
			ID: "3275b7b5-5704-5799-8c6a-05dea90648b7", Name: namePrefix + "Maine-et-Loire - Saumur",
			SeatInseeCode: "49328", InseeCodes: []string{"49228"},
			Phone: "02 61 91 20 49",
			Addresses: []Address{{
				Type: "Adresse", Street: "12 quai des Closeries", Postcode: "49400", City: "Saumur",
				Longitude: "-0.0769", Latitude: "47.2601",
			}},
		},
		{
			ID: "c2868c47-f464-5741-a440-5b297334788f", Name: namePrefix + "Bas-Rhin - Strasbourg",
			SeatInseeCode: "67482", InseeCodes: []string{"67482"},
			Email: "sdif.bas-rhin@impots.example", Phone: "03 53 01 20 67",
			Addresses: []Address{{
				Type: "Adresse", Street: "6 rue du Finage", PostBox: "CS 51022", Postcode: "67070", City: "Strasbourg Cedex",
				Longitude: "7.7521", Latitude: "48.5839",
			}},
		},
		{
			ID: "5b16392e-a10d-5c22-b117-e08aa59a972e", Name: namePrefix + "Rhône - Lyon",
			SeatInseeCode: "69383", InseeCodes: []string{"69384"},
			Email: "sdif.lyon@impots.example", Phone: "04 65 71 20 69",
			Addresses: []Address{{
				Type: "Adresse", Street: "41 rue des Planchettes", Postcode: "69003", City: "Lyon",
				Longitude: "4.8527", Latitude: "45.7606",
			}},
		},
		{
			ID: "631d7ab3-6352-555b-809f-2879bfe6423c", Name: namePrefix + "Rhône - Villefranche-sur-Saône",
			SeatInseeCode: "69264", InseeCodes: []string{"69384"},
			Phone: "04 65 71 21 69",
			Addresses: []Address{{
				Type: "Adresse", Street: "3 boulevard des Lisières", Postcode: "69400", City: "Villefranche-sur-Saône",
				Longitude: "4.7190", Latitude: "45.9899",
			}},
		},
	}
}
