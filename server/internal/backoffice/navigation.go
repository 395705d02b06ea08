package backoffice

type navigationGroup struct {
	Key   string
	Items []navigationItem
}

type navigationItem struct {
	Section string
	Icon    string
}

var navigation = []navigationGroup{
	{"sales", []navigationItem{
		{"overview", "stats-chart"}, {"orders", "receipt"}, {"unresolved", "hourglass"}, {"reports", "document-text"},
	}},
	{"catalogue", []navigationItem{
		{"products", "ticket"}, {"areas", "map"}, {"pois", "camera"}, {"stations", "bicycle"},
	}},
	{"shuttle", []navigationItem{{"schedule", "calendar"}, {"vehicles", "car"}, {"zone", "locate"}}},
	{"service", []navigationItem{
		{"feedback", "chatbubble-ellipses"}, {"notices", "megaphone"}, {"seller", "business"},
		{"feeds", "train"}, {"audit", "time"},
	}},
}

func getSectionPath(section string) string {
	if section == "overview" {
		return homePath
	}
	return homePath + "/" + section
}

func getSectionIcon(section string) string {
	for _, group := range navigation {
		for _, item := range group.Items {
			if item.Section == section {
				return item.Icon
			}
		}
	}
	return "search"
}
