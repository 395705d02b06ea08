package gtfs

import "math"

// interpolateTimes fills the blank times of a trip whose first and last stop times are set.
func interpolateTimes(stopTimes []StopTime, stops []Stop) {
	start := 0
	for end := 1; end < len(stopTimes); end++ {
		if stopTimes[end].Arrival == None {
			continue
		}
		if end > start+1 {
			interpolateSection(stopTimes[start:end+1], stops)
		}
		start = end
	}
}

// interpolateSection assumes a constant speed between the section's first and last stop.
func interpolateSection(section []StopTime, stops []Stop) {
	last := len(section) - 1
	distances := getShapeDistances(section)
	if distances == nil {
		distances = getStraightDistances(section, stops)
	}
	durationSec := float64(section[last].Arrival - section[0].Departure)
	for index := 1; index < last; index++ {
		fraction := float64(index) / float64(last)
		if distances[last] > 0 {
			fraction = distances[index] / distances[last]
		}
		seconds := section[0].Departure + int32(math.Round(durationSec*fraction))
		section[index].Arrival, section[index].Departure, section[index].Approximate = seconds, seconds, true
	}
}

// getShapeDistances returns each stop's distance from the first, or nil unless
// shape_dist_traveled increases throughout.
func getShapeDistances(section []StopTime) []float64 {
	if section[0].ShapeDistance == None {
		return nil
	}
	distances := make([]float64, len(section))
	for index := 1; index < len(section); index++ {
		if section[index].ShapeDistance <= section[index-1].ShapeDistance {
			return nil
		}
		distances[index] = float64(section[index].ShapeDistance - section[0].ShapeDistance)
	}
	return distances
}

func getStraightDistances(section []StopTime, stops []Stop) []float64 {
	distances := make([]float64, len(section))
	for index := 1; index < len(section); index++ {
		from, to := stops[section[index-1].Stop].Position, stops[section[index].Stop].Position
		distances[index] = distances[index-1] + from.DistanceMeters(to)
	}
	return distances
}
